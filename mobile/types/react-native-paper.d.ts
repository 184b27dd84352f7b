/* eslint-disable @typescript-eslint/no-restricted-imports -- Declarations are never bundled. */
// Paper's barrel would bundle every component, and its single files ship without types.

declare module 'react-native-paper/lib/module/components/Dialog/Dialog' {
  export { Dialog as default } from 'react-native-paper';
}

declare module 'react-native-paper/lib/module/components/Snackbar' {
  export { Snackbar as default } from 'react-native-paper';
}
