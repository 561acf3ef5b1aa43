/** Builds the multipart body for an image returned by `imagePicker.pickImage`. */
export function createImageFormData(image, fieldName = 'file') {
  const formData = new FormData();
  formData.append(fieldName, image);
  return formData;
}
