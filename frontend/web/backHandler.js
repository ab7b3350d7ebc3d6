// react-native-modal listens for Android's back button on every platform, and react-native-web logs an error for it.
export default { addEventListener: () => ({ remove() {} }) };
