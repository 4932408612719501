"""The training loop that the heads share. It runs for a set time, so a faster machine trains further."""

import argparse
import math
import time
from collections.abc import Callable
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from common.device import DEVICE, half_precision

WARM_UP_STEPS = 100
STEPS_PER_REPORT = 200
# The weights are averaged over about this share of the steps so far.
AVERAGED_SHARE = 0.05


def training_arguments(description: str | None) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--workers", type=int, default=4, help="processes that make examples")
    return parser


def fit(network: nn.Module, next_loss: Callable[[], Tensor], checkpoint: Path, minutes: float, rate: float) -> None:
    """Trains `network` on the device and leaves its averaged weights both in it and in `checkpoint`.

    `next_loss` may give several terms, which are added up but reported apart.
    """
    nn.utils.convert_conv2d_weight_memory_format(network.to(DEVICE).train(), torch.channels_last)
    average = AveragedModel(network, use_buffers=True)
    optimiser = torch.optim.AdamW(network.parameters(), betas=(0.9, 0.99), weight_decay=0.05)
    checkpoint.parent.mkdir(parents=True, exist_ok=True)
    start, step, progress = time.monotonic(), 0, 0.0
    losses: list[Tensor] = []
    while progress < 1:
        step += 1
        optimiser.param_groups[0]["lr"] = rate * min(1, step / WARM_UP_STEPS) * math.cos(progress * math.pi / 2)
        with half_precision():
            loss = next_loss()
        optimiser.zero_grad()
        loss.sum().backward()
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimiser.step()
        average.multi_avg_fn = get_ema_multi_avg_fn(1 - 1 / (1 + AVERAGED_SHARE * step))
        average.update_parameters(network)
        losses.append(loss.detach().float())
        progress = (time.monotonic() - start) / (60 * minutes)
        if step % STEPS_PER_REPORT == 0 or progress >= 1:
            torch.save({name: value.cpu() for name, value in average.module.state_dict().items()}, checkpoint)
            print(f"step {step}, {progress:.0%}:", torch.stack(losses).mean(0).numpy(force=True).round(4), flush=True)
            losses.clear()
    network.load_state_dict(average.module.state_dict())
    network.eval()
