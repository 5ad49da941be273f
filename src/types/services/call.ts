import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RoomAccess, RoomPeer } from '../../generated';
import type { Point, Size } from '../../utils/videoGeometry';

import type { Permissions, Unsubscribe } from './device';

export type CapturePermission = 'camera' | 'microphone';
export type ConnectionQuality = 'good' | 'fair' | 'poor';

/** `idle` precedes the join. `waiting` means admitted to the room, without the other party. */
export type ConnectionState =
  'idle' | 'connecting' | 'waiting' | 'connected' | 'reconnecting' | 'closed';

export type CloseReason = 'left' | 'refused' | 'replaced' | 'roomClosed';

export interface CallState {
  localStream: MediaStream | null;
  deniedPermissions: CapturePermission[];
  /** Both permissions are granted, yet the camera or the microphone did not start. */
  hasCaptureFailed: boolean;
  isMuted: boolean;
  isCameraOff: boolean;
  /** The camera is paused in the background, without changing the user's `isCameraOff`. */
  isInBackground: boolean;
  isFrontCamera: boolean;
  connectionState: ConnectionState;
  closeReason: CloseReason | null;
  /** Null until the other party has joined once. */
  peer: RoomPeer | null;
  remoteStream: MediaStream | null;
  quality: ConnectionQuality;
}

export interface RoomToken extends RoomAccess {
  bookingId: string;
}

/** A point of a stroke on the client's unmirrored video frame. `x` and `y` are from 0 to 1. */
export interface AnnotationPoint extends Point {
  strokeId: number;
}

export interface CallService {
  getState(): CallState;
  /** Calls `listener` after each change of the state: mute, camera and switch among them. */
  subscribe(listener: () => void): Unsubscribe;
  onConnectionState(listener: (state: ConnectionState) => void): Unsubscribe;
  /** Requests the permissions and starts the camera. After `leave`, it begins a new call. */
  startPreview(): Promise<void>;
  createRoom(bookingId: string): Promise<RoomToken>;
  /** Does nothing unless the preview is running. */
  join(token: RoomToken): void;
  /** Releases the connection, the camera and the microphone. Idempotent. */
  leave(): void;
  setMuted(isMuted: boolean): void;
  setCameraOff(isCameraOff: boolean): void;
  /** Rejects when the other camera cannot start. */
  switchCamera(): Promise<void>;
  startStroke(): void;
  /** Appends `point`, in the frame's 0 to 1 range, to the last stroke started. */
  sendAnnotation(point: Point): void;
  /** Reports sent and received points. */
  onAnnotation(listener: (point: AnnotationPoint) => void): Unsubscribe;
}

/** The device's WebRTC and audio functions, in the terms of the W3C API. */
export interface CallDevices {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  releaseStream(stream: MediaStream): void;
  /** Routes audio and keeps the screen and microphone on, until the result is called. */
  startAudioSession(): Unsubscribe;
  onBackgroundChange(listener: (isInBackground: boolean) => void): Unsubscribe;
}

export interface CallDependencies {
  /** The artist sends the offers, and the client answers them. */
  party: 'artist' | 'client';
  permissions: Permissions;
  requestRoomAccess(bookingId: string): Promise<RoomAccess>;
  openRoomSocket(bookingId: string): WebSocket;
}

export interface VideoViewProps {
  stream: MediaStream;
  isMirrored: boolean;
  /** Draws above another VideoView. */
  isInset?: boolean;
  onFrameSizeChange?(size: Size): void;
  style?: StyleProp<ViewStyle>;
}

export interface CallPlatform {
  createService(dependencies: CallDependencies): CallService;
  /** Crops the frame to cover its bounds. */
  VideoView: ComponentType<VideoViewProps>;
}
