export interface TimePickerProps {
  isOpen: boolean;
  /** `HH:mm` on Korea's clock, whatever the phone's zone. */
  time: string;
  onPick: (time: string) => void;
  onCancel: () => void;
}
