// A browser counts the taps itself.
export const isSecondTap = ({ detail }: UIEvent) => detail > 1;
