export interface Mail {
  subject: string;
  /** Plain text, so that an organization's name stays text. */
  text: string;
}

export function invitationMail(publicUrl: string, organizationName: string, code: string): Mail {
  return {
    subject: `Join ${organizationName} on Rollbook`,
    text: [
      `You are invited to ${organizationName} on Rollbook. Open this link, and enter this e-mail address:`,
      `${publicUrl}/join?code=${code}`,
      `In the phone app, choose "Join with a code". The server is ${publicUrl} and the code is ${code}.`,
      "The code works once, for 14 days.",
    ].join("\n\n"),
  };
}

export function resetMail(publicUrl: string, code: string): Mail {
  return {
    subject: "Reset your Rollbook password",
    text: [
      `To choose a new password, open this link or enter the code ${code} in the app:`,
      `${publicUrl}/reset-password?code=${code}`,
      "The code works once, for an hour. If you did not ask for it, you need do nothing.",
    ].join("\n\n"),
  };
}
