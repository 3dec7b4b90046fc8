import { useQuery } from '@tanstack/react-query';

import { readBookDataCredit } from '@/database/bookIndex';
import { MODEL_CREDITS } from '@/features/search/thematic/modelCredits';
import { useServices } from '@/services/useServices';

interface Credit {
  title: string;
  text: string;
}

const DESIGN_CREDIT: Credit = {
  title: 'Type and icons',
  text: 'Set in Lora by Cyreal and Playfair Display by Claus Eggers Sørensen. Icons by Hugeicons.',
};

export function useCredits(): Credit[] {
  const { bookIndex } = useServices();
  // The credit is stored in the index, because it depends on the data that the build used.
  const { data: bookDataCredit } = useQuery({
    queryKey: ['bookDataCredit'],
    queryFn: () => readBookDataCredit(bookIndex),
  });
  const bookDataCredits = bookDataCredit ? [{ title: 'Book data', text: bookDataCredit }] : [];
  return [DESIGN_CREDIT, ...bookDataCredits, ...MODEL_CREDITS];
}
