/** Closes any pushed screens and selects the tab called `name`. */
export function openTab(navigation, name, params) {
  navigation.navigate('Tabs', {screen: name, params}, {pop: true});
}
