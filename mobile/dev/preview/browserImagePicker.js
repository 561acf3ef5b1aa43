/** Opens the browser's file chooser. A `File` has the `name` and `type` of a picked image. */
export const browserImagePicker = {
  pickImage: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve(Object.assign(file, { uri: URL.createObjectURL(file) }));
      };
      input.click();
    }),
};
