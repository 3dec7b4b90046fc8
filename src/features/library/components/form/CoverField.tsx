import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageDownloadIcon from '@hugeicons/core-free-icons/ImageDownloadIcon';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { COVER_ASPECT_RATIO } from '@/components/books/coverDesign';
import { PhotoCapture } from '@/components/camera/PhotoCapture';
import { Button } from '@/components/controls/Button';
import { Row } from '@/components/layout/Stack';
import { resolveChipsInput } from '@/domain/chipsInput';
import { CameraModal } from '@/features/scanner/components/CameraModal';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/services/useServices';

import type { Autofill } from '../../hooks/useAutofill';
import type { BookFormControl } from '../../hooks/useBookForm';
import type { CoverChoice } from '../../hooks/useCoverChoice';

interface CoverActionProps {
  autofill: Autofill;
  cover: CoverChoice;
}

/** Removes the cover, or fetches one: again after its removal, or for an ISBN not yet looked up. */
function CoverAction({ autofill, cover }: CoverActionProps): ReactElement | null {
  const hasProvider = useServices().lookupProviders.length > 0;
  if (cover.path !== null) {
    return (
      <Button variant="text" icon={Delete02Icon} label="Remove cover" onPress={cover.removeCover} />
    );
  }

  const isFetching = autofill.coverLookup.state.kind === 'loading';
  const isFetched = autofill.coverLookup.state.kind === 'cached';
  const canLookUp =
    hasProvider && autofill.isbn13 !== null && autofill.detailsLookup.state.kind === 'idle';
  if (!isFetching && !isFetched && !canLookUp) return null;
  return (
    <Button
      variant="text"
      icon={ImageDownloadIcon}
      label={isFetching ? 'Fetching the cover…' : 'Fetch the cover'}
      isBusy={isFetching}
      onPress={() => {
        cover.selectAutomaticCover();
        autofill.requestLookup();
      }}
    />
  );
}

export function CoverField({
  control,
  autofill,
  cover,
}: CoverActionProps & { control: BookFormControl }): ReactElement {
  const [title, authors] = useWatch({ control, name: ['title', 'authors'] });
  const camera = useDisclosure();

  return (
    <Row gap="lg">
      <BookCover
        book={{ title: title.trim(), authors: resolveChipsInput(authors), coverPath: cover.path }}
        width={88}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={Camera01Icon}
          label="Photograph the cover"
          onPress={camera.open}
        />
        <Button
          variant="text"
          icon={Image01Icon}
          label="Choose from photos"
          isBusy={cover.pickPhoto.isRunning}
          onPress={cover.pickPhoto.run}
        />
        <CoverAction autofill={autofill} cover={cover} />
      </View>
      <CameraModal disclosure={camera}>
        <PhotoCapture
          title="Photograph the cover"
          purpose="The photo becomes the book’s cover, and its title is read on your phone."
          instruction="Fill the frame with the front cover"
          busyMessage="Reading the cover…"
          cropAspectRatio={COVER_ASPECT_RATIO}
          alternative={{ label: 'Type instead', onPress: camera.close }}
          onClose={camera.close}
          onPhoto={async (uri) => {
            await cover.applyCameraPhoto(uri);
            camera.close();
          }}
        />
      </CameraModal>
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, alignItems: 'flex-start' } });
