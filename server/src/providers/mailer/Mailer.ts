export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}
