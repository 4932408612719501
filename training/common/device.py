"""Where networks are trained."""

import torch

DEVICE = torch.accelerator.current_accelerator(check_available=True) or torch.device("cpu")


def half_precision() -> torch.autocast:
    # Most processors only emulate bfloat16, slowly.
    return torch.autocast(DEVICE.type, torch.bfloat16, enabled=DEVICE.type != "cpu")
