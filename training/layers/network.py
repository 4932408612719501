"""The head that says which patches of cloth are one garment, and which layer of the outfit each belongs to."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from layers.patches import COMPONENTS, LOOKS

# In the order of vision/src/person/revisitLayers.ts.
LAYERS = ["top", "outer", "bottom", "dress", "tights"]
WIDTH, THREAD, ROUNDS = 96, 16, 2
# How far the components are disturbed in training: in each patch, and in a whole photo alike.
NOISE = {"patch": 1.0, "photo": 0.4}


class Kinship(nn.Module):
    """For every two patches, the logit that they are of one garment."""

    def __init__(self) -> None:
        super().__init__()
        self.thread = nn.Linear(WIDTH + LOOKS, THREAD)

    def forward(self, patches: Tensor) -> Tensor:
        threads = self.thread(patches)
        squares = threads.square().sum(2, keepdim=True)
        return 3 - (squares + squares.transpose(1, 2) - 2 * threads @ threads.transpose(1, 2)) / 4


class LayersHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.read = nn.Sequential(nn.Linear(COMPONENTS + LOOKS, WIDTH), nn.ReLU())
        self.kinships = nn.ModuleList(Kinship() for _ in range(ROUNDS + 1))
        self.rounds = nn.ModuleList(nn.Linear(3 * (WIDTH + LOOKS), WIDTH) for _ in range(ROUNDS))
        self.name = nn.Linear(WIDTH, len(LAYERS))

    def forward(self, patches: Tensor, cloth: Tensor) -> tuple[Tensor, list[Tensor]]:
        """The logits of each patch's layer, and the kinships after each round. `cloth` is each patch's share of it."""
        components, looks = patches.split([COMPONENTS, LOOKS], 2)
        if self.training:
            components = components + NOISE["photo"] * torch.randn_like(components[:, :1])
            components = components + NOISE["patch"] * torch.empty_like(components[:1]).uniform_(-1, 1)
        state, kinships = self.read(torch.cat([components, looks], 2)), []
        for kinship, rethink in zip(self.kinships, self.rounds, strict=False):
            own = torch.cat([state, looks], 2)
            kinships.append(kinship(own))
            # Each patch hears what the rest of its garment is like, and what the other garments are like.
            is_kin = kinships[-1].sigmoid()
            heard = [functional.normalize(each * cloth[:, None], 1, 2) @ own for each in (is_kin, 1 - is_kin)]
            state = state + rethink(torch.cat([own, *heard], 2)).relu()
        return self.name(state), [*kinships, self.kinships[-1](torch.cat([state, looks], 2))]
