export const sendUpload = async () => {};

export const dropUpload = () => {};
