export const APP_NAME = 'Macaron';
