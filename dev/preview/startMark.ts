/** The performance mark between loading the preview's bundle and the app's first render. */
export const APP_START_MARK = 'app-start';
