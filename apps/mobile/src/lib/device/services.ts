import type { ComponentType } from 'react';

export interface PushEvent {
  /** The app route that the notification points to. */
  link: string | null;
  isTapped: boolean;
}

export interface PushGateway {
  /**
   * Resolves to the device token, or to null when permission is denied or push is unavailable.
   * Shows the system permission prompt only when `canPrompt` is true.
   */
  register(options?: { canPrompt: boolean }): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onReceive(listener: (event: PushEvent) => void): () => void;
}

export type RewardedAdResult = { status: 'completed'; receipt: string } | { status: 'dismissed' };

export interface AdGateway {
  /** Rejects when the ad fails to load. */
  showRewardedAd(userId: string): Promise<RewardedAdResult>;
  Banner: ComponentType;
  /** Mounted once above the app, for a provider that draws its rewarded ads with React. */
  Overlay?: ComponentType;
}

/** A service that is not handed in disables its feature. */
export interface DeviceServices {
  push?: PushGateway;
  ads?: AdGateway;
}
