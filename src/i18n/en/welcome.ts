export default {
  name: 'Tapedrop',
  signIn: 'Sign in with e-mail',
};
