import type { Billing, Product } from "../../ports/types";
import { codeOf, Failure } from "../../services/failure";
import { selectIsOnline } from "../selectors/account";
import { accountReceived } from "../slices/synced";
import type { AppDispatch, AppThunk } from "../types";
import { attempt, type Attempt } from "./attempt";

/** Resolves to how many of them the server accepted. A purchase stays unfinished until the server has answered. */
const applyReceipts =
  (receipts: string[]): AppThunk<Promise<number>> =>
  async (dispatch, _, { api, billing }) => {
    let accepted = 0;
    for (const receipt of receipts) {
      try {
        dispatch(accountReceived({ quota: await api.applyPurchase({ body: { receipt } }) }));
        accepted += 1;
      } catch (error) {
        if (codeOf(error) !== "invalidReceipt") throw new Failure("purchaseUnconfirmed");
      }
      await billing?.finish(receipt);
    }
    return accepted;
  };

export const applyOwedPurchases =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { billing }) => {
    if (billing) await dispatch(applyReceipts(await billing.currentEntitlement()));
  };

const atTheStore = (errand: (billing: Billing, dispatch: AppDispatch) => Promise<void>): Attempt =>
  attempt(async (dispatch, getState, { billing }) => {
    if (!billing) throw new Failure("purchasesUnavailable");
    if (!selectIsOnline(getState())) throw new Failure("offline");
    await errand(billing, dispatch);
  });

export const buy = (product: Product): Attempt =>
  atTheStore(async (billing, dispatch) => {
    const result = await (product === "credit" ? billing.buyCredit() : billing.purchasePlan(product));
    if (result.status !== "purchased")
      throw new Failure(result.status === "cancelled" ? "purchaseCancelled" : "purchaseFailed");
    if ((await dispatch(applyReceipts([result.receipt]))) === 0) throw new Failure("invalidReceipt");
  });

export const restorePurchases = (): Attempt =>
  atTheStore(async (billing, dispatch) => {
    if ((await dispatch(applyReceipts(await billing.restore()))) === 0) throw new Failure("nothingToRestore");
  });
