import type { PaidPlan } from "@penderie/core";

/** A picture on this device. A size of 0 means that its source did not say. */
export type Photo = { uri: string; width: number; height: number; mimeType?: string };

export type TokenStore = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
};

/** Files are kept by name, because a URI does not outlive an app update. */
export type Folder = {
  list(): Promise<string[]>;
  /** The URI of a file, if it is there. */
  find(name: string): Promise<string | undefined>;
  copyIn(name: string, uri: string): Promise<void>;
  /** Resolves to the file's URI. A download that fails leaves no file under that name. */
  download(name: string, url: string, headers?: Record<string, string>): Promise<string>;
  remove(name: string): Promise<void>;
};

export type Files = {
  /** Photos that the server does not have yet. */
  queue: Folder;
  /** Copies of the server's pictures. */
  media: Folder;
  /** The file as this platform's `FormData` takes it. */
  toFormPart(uri: string): Promise<Blob>;
  /** Removes the copies that picking and shrinking photos leave behind. */
  clearTemporary(): Promise<void>;
};

export type Message = { title: string; body: string };

export type Notifications = {
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  getPushToken(): Promise<string>;
  /** Replaces whatever was scheduled under the same id. */
  schedule(id: string, at: Date, message: Message, data: Record<string, string>): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports the data of each tapped notification, the one that launched the app included. */
  onTap(listener: (data: unknown) => void): () => void;
};

/** Progress on the lock screen, one at a time. */
export type LiveActivity = {
  start(message: Message, endsAt: Date): Promise<void>;
  /** Also ends one that an earlier run of the app left behind. */
  end(): Promise<void>;
};

export type Sharing = {
  share(file: { uri: string; name: string; mimeType: string }): Promise<void>;
};

export type Product = PaidPlan | "credit";
export type PurchaseResult = { status: "purchased"; receipt: string } | { status: "cancelled" | "failed" };

/** An app store. Only the server decides what a receipt is worth. */
export type Billing = {
  /** What is on sale, with prices as the store writes them for this user. */
  getPlans(): Promise<{ id: Product; price: string }[]>;
  purchasePlan(id: PaidPlan): Promise<PurchaseResult>;
  buyCredit(): Promise<PurchaseResult>;
  /** Receipts of what was bought on any device. May ask the user to sign in to the store. */
  restore(): Promise<string[]>;
  /** Receipts of the running plan and of every unfinished purchase. Never prompts. */
  currentEntitlement(): Promise<string[]>;
  /** Called once the server has answered for a receipt. */
  finish(receipt: string): Promise<void>;
};

/** All that differs between the release and development. */
export type Ports = {
  /** Without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  /** The tokens of sessions that were signed out of and that the server has not yet been told to end. */
  retiredTokenStore: TokenStore;
  files: Files;
  notifications: Notifications;
  liveActivity: LiveActivity;
  sharing: Sharing;
  /** A hook that reports each image shared into the app. */
  useShareIn(onShared: (photo: Photo) => void): void;
  billing?: Billing;
};
