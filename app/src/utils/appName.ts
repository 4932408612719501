export const APP_NAME = "Penderie";
