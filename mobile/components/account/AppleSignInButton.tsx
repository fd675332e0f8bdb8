/** Sign in with Apple is offered on iOS alone. */
export const AppleSignInButton = () => null;
