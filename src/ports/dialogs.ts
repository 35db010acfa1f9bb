export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

export type DialogsPort = {
  /** Asks before something that cannot be undone. Dismissing the dialog answers no. */
  confirm(question: Question): Promise<boolean>;
};
