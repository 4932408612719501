import type { PaidPlan, Period, PushTarget, WeatherSnapshot } from "@penderie/core";

export type Mail = { send(mail: { to: string; subject: string; text: string }): Promise<void> };

export type Sms = { send(message: { to: string; text: string }): Promise<void> };

export type PushMessage = { to: string; title: string; body: string; data: PushTarget; ttlSeconds: number };

/** A ticket is how the service is asked later what became of a message. */
export type PushResult = { to: string; ticketId: string | null; isDeviceGone: boolean };

export type Push = {
  send(messages: PushMessage[]): Promise<PushResult[]>;
  /** Those of the tickets whose device no longer takes notifications. */
  findGone(ticketIds: string[]): Promise<string[]>;
};

export type Position = { lat: number; lon: number };

export type DayForecast = Pick<WeatherSnapshot, "tMin" | "tMax" | "precipProb" | "conditions">;

export type Weather = { forecast(position: Position, date: string): DayForecast | null };

export type CreditPurchase = { product: "credit"; transactionId: string };

/** Each period, and each change of plan, is a transaction of its own within one subscription. */
export type PlanPurchase = Period & { product: PaidPlan; transactionId: string; subscriptionId: string };

export type Purchase = CreditPurchase | PlanPurchase;

export type ReceiptVerifier = {
  /**
   * What the store says of a receipt today: for a subscription, its latest period. Null if the store
   * does not know the receipt. Throws if the store cannot be reached.
   */
  verify(receipt: string): Promise<Purchase | null>;
};

export type Ports = { mail: Mail; push: Push; weather: Weather; sms?: Sms; receipts?: ReceiptVerifier };
