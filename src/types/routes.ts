import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ArtistTabRoutes = {
  Home: undefined;
  Requests: undefined;
  Schedule: undefined;
  Clients: undefined;
  Profile: undefined;
};

export type DirectorTabRoutes = {
  Queue: undefined;
  Pros: undefined;
  SupportInbox: undefined;
  DirectorAccount: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  Guidelines: undefined;

  ProfileSetup: undefined;
  Application: undefined;
  ApplicationStatus: undefined;
  Suspended: undefined;

  ArtistTabs: NavigatorScreenParams<ArtistTabRoutes> | undefined;
  BookingDetail: { bookingId: string };
  Call: { bookingId: string };
  CameraTest: undefined;
  PostSession: { bookingId: string };
  Chat: { bookingId: string };
  ClientDetail: { clientId: string };
  ClientProfileEditor: { clientId: string };
  Availability: undefined;
  Earnings: undefined;
  EditProfile: undefined;
  EditPortfolio: undefined;

  Notifications: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Support: undefined;
  NewTicket: { bookingId?: string } | undefined;
  Ticket: { ticketId: string };

  DirectorTabs: NavigatorScreenParams<DirectorTabRoutes> | undefined;
  Review: { artistId: string };
  DirectorTicket: { ticketId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
