import FavouriteIcon from '@hugeicons/core-free-icons/FavouriteIcon';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Quote } from '@/domain/records';
import { useFavoriteToggle } from '@/hooks/useFavoriteToggle';

import { IconButton } from '../controls/IconButton';

interface FavoriteButtonProps {
  quote: Quote;
  style?: StyleProp<ViewStyle>;
}

/** The heart on a QuoteSlip. */
export function FavoriteButton({ quote, style }: FavoriteButtonProps): ReactElement {
  const toggleFavorite = useFavoriteToggle(quote);
  return (
    <IconButton
      icon={FavouriteIcon}
      label={quote.favorite ? 'Remove from favourites' : 'Add to favourites'}
      color={quote.favorite ? 'primary' : 'onQuoteSurfaceVariant'}
      isIconFilled={quote.favorite}
      onPress={toggleFavorite}
      style={style}
    />
  );
}
