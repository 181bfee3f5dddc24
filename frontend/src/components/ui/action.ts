/** A labelled command that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}
