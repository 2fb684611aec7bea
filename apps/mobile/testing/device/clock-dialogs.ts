/** Android's date and time dialogs: the last one opened, and what the owner picks in the next. */
export const clockDialog = { shown: undefined, timestamp: 0 };

const dialog = (action: string) => ({
  async open(options) {
    clockDialog.shown = options;
    return { action, timestamp: clockDialog.timestamp, utcOffset: 0 };
  },
  dismiss: async () => true,
});

export const clockDialogModules = {
  RNCDatePicker: dialog('dateSetAction'),
  RNCMaterialDatePicker: dialog('dateSetAction'),
  RNCTimePicker: dialog('timeSetAction'),
  RNCMaterialTimePicker: dialog('timeSetAction'),
};
