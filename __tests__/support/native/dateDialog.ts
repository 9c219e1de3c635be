import { device } from '../device';

/** Android's dialogs answer with the moment that they opened on, changed in their own part alone. */
const dialog = (action, setPart) => ({
  open: (options) =>
    new Promise((resolve) => {
      function close(result) {
        device.dateDialog = null;
        resolve(result);
      }
      device.dateDialog = {
        options,
        cancel: () => close({ action: 'dismissedAction' }),
        accept: (...part) =>
          close({ action, timestamp: new Date(options.value)[setPart](...part), utcOffset: 0 }),
      };
    }),
});

export const dialogs = {
  DatePicker: dialog('dateSetAction', 'setFullYear'),
  TimePicker: dialog('timeSetAction', 'setHours'),
};
