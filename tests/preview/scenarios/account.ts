export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/settings');
  await app.captureScreen('settings', { height: 1150 });
  for (const name of ['sync', 'safety', 'credits', 'delete-account']) {
    await app.openRoute(`/settings/${name}`);
    await app.captureScreen(`settings-${name}`);
  }

  await app.openRoute('/settings/email');
  await app.captureScreen('settings-email');
  await app.fillField('New email', `corrected-${app.device.login.email}`);
  await app.fillField('Password', app.device.login.password);
  await app.pressButton('Change Email');
  await app.page.getByText('Check your email').waitFor();
  await app.captureScreen('settings-email-pending', { height: 900 });

  await app.openRoute('/settings');
  await app.pressButton('Sign out');
  await app.captureScreen('settings-sign-out');
  await app.pressButton('Sign Out');
  await app.page.getByText('Signed out').waitFor();
  await app.captureScreen('account-signed-out');
}

export async function captureEmpty(app) {
  await app.page.getByText('Not for navigation').waitFor();
  await app.captureScreen('account-disclaimer');
  await app.pressButton('I Understand');
  await app.captureScreen('account-sign-in');

  await app.fillField('Email', `new-${app.device.login.email}`);
  await app.fillField('Password', app.device.login.password);
  await app.pressButton('Sign In');
  await app.captureScreen('account-sign-in-refused');

  await app.pressButton('Forgot Password?');
  await app.captureScreen('account-password-reset');
  await app.pressButton('Send Link');
  await app.captureScreen('account-password-reset-sent');
  await app.pressButton('Done');

  await app.pressButton('Sign Up');
  await app.pressButton('Create Account');
  await app.pressButton(/^Set up Saltmark/);
  await app.pressButton(/^Home region/);
  await app.captureScreen('account-home-region-picker');
}
