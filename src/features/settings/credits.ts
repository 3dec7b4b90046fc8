interface Credit {
  title: string;
  text: string;
}

export const CREDITS: readonly Credit[] = [
  {
    title: 'Type and icons',
    text: 'Set in Lora by Cyreal and Playfair Display by Claus Eggers Sørensen. Icons by Hugeicons.',
  },
];
