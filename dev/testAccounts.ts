// The accounts of server/dev/seed/users.py.
export const TEST_PASSWORD = 'blush-hour-dev';

export interface TestAccount {
  email: string;
  label: string;
}

export const BUSY_ARTIST = { email: 'amara@example.com', label: 'Busy pro' };
export const REGULAR_CLIENT = { email: 'priya@example.com', label: 'Priya, London' };

export const ARTIST_ACCOUNTS: TestAccount[] = [
  BUSY_ARTIST,
  { email: 'lena@example.com', label: 'New pro' },
  { email: 'new@example.com', label: 'New account' },
  { email: 'yuki@example.com', label: 'Submitted' },
  { email: 'imani@example.com', label: 'In review' },
  { email: 'chloe@example.com', label: 'Rejected' },
  { email: 'dana@example.com', label: 'Suspended' },
  { email: 'director@example.com', label: 'Director' },
];

export const CLIENT_ACCOUNTS: TestAccount[] = [
  REGULAR_CLIENT,
  { email: 'maya@example.com', label: 'Maya, Chicago' },
  { email: 'tomoko@example.com', label: 'Tomoko, Tokyo' },
];
