"""Batches of examples that worker processes make afresh while a network trains."""

import random
from collections import defaultdict, deque
from collections.abc import Callable, Iterator
from concurrent.futures import ProcessPoolExecutor, wait

import numpy as np
import torch
from torch import Tensor

from common.device import DEVICE

Example = dict[str, np.ndarray]
Batch = dict[str, Tensor]
MakeExample = Callable[[np.random.Generator], Example]

# For each shape: the newest examples are kept, and shown again while the workers lag behind the training.
KEPT = 1500
ORDERS_PER_WORKER = 12


def _make(make_example: MakeExample, seed: int) -> Example:
    random.seed(seed)
    np.random.seed(seed)
    return {name: np.array(part, order="C") for name, part in make_example(np.random.default_rng(seed)).items()}


def stream_batches(make_example: MakeExample, size: int, workers: int) -> Iterator[Batch]:
    """Endless batches on the device. Each holds examples of one shape, and a shape is as frequent as it is made."""
    pools: dict[tuple[object, ...], deque[Batch]] = defaultdict(lambda: deque(maxlen=KEPT))
    shapes: deque[tuple[object, ...]] = deque(maxlen=KEPT)
    with ProcessPoolExecutor(workers) as makers:
        orders = {
            makers.submit(_make, make_example, random.getrandbits(32)) for _ in range(ORDERS_PER_WORKER * workers)
        }
        while True:
            made, orders = wait(orders, timeout=0 if shapes else None)
            for order in made:
                example = order.result()
                shapes.append(tuple(part.shape for part in example.values()))
                pools[shapes[-1]].append(
                    {name: torch.from_numpy(part).to(DEVICE, non_blocking=True) for name, part in example.items()}
                )
                orders.add(makers.submit(_make, make_example, random.getrandbits(32)))
            chosen = random.choices(pools[random.choice(shapes)], k=size)
            yield {name: torch.stack([example[name] for example in chosen]) for name in chosen[0]}
