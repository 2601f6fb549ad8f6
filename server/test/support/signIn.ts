/** Asks for a code as a guest does, and reads it from the mail. */
export async function mailedCode(guest, inbox, email) {
  await guest.post('/auth/code').send({email}).expect(204);
  return inbox.newestMailTo(email).text.match(/\d{8}/)[0];
}

export async function signInByMail(guest, inbox, email) {
  const code = await mailedCode(guest, inbox, email);
  const reply = await guest
    .post('/auth/verify')
    .send({email, code})
    .expect(200);
  return {code, ...reply.body};
}
