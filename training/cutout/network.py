"""The cutout head: a trunk that reads the backbone's patches, and a decoder that sharpens its guess with the pixels."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.layers import enlarge
from cutout.features import CHANNELS
from cutout.photos import CELL, FOLDER

CHECKPOINT = FOLDER / "head.pt"
WIDTH = 96
# The garment's outline, as if nothing lay on it, and whatever does: a hanger, clips, a hand or a shop's badge.
MASKS = 2
# The trunk's guess has this many values along a patch's side.
GUESS = 4


class Block(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.spread = nn.Conv2d(WIDTH, WIDTH, 3, padding=1, groups=WIDTH)
        self.mix = nn.Sequential(
            nn.LayerNorm(WIDTH), nn.Linear(WIDTH, 2 * WIDTH), nn.ReLU(), nn.Linear(2 * WIDTH, WIDTH)
        )

    def forward(self, tokens: Tensor) -> Tensor:
        return tokens + self.mix(tokens + self.spread(tokens.permute(0, 3, 1, 2)).permute(0, 2, 3, 1))


class Context(nn.Module):
    """Compares each patch with a few summaries of the picture, so that a bedspread can be told from a shirt on it."""

    def __init__(self, summaries: int = 3) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(WIDTH)
        self.attend = nn.Linear(WIDTH, summaries)
        self.mix = nn.Linear(summaries, WIDTH)
        self.gist = nn.Linear(summaries * WIDTH, WIDTH)

    def forward(self, tokens: Tensor, features: Tensor) -> Tensor:
        rows, features = self.norm(tokens).flatten(1, 2), functional.normalize(features.flatten(1, 2), dim=-1)
        weights = self.attend(rows).softmax(1).transpose(1, 2)
        likeness = features @ functional.normalize(weights @ features, dim=-1).transpose(1, 2)
        return tokens + (self.mix(4 * likeness) + self.gist((weights @ rows).flatten(1))[:, None]).view_as(tokens)


def convolution(inputs: int, outputs: int, size: int = 3, stride: int = 1, dilation: int = 1) -> nn.Sequential:
    layer = nn.Conv2d(inputs, outputs, size, stride, dilation, dilation, bias=False)
    return nn.Sequential(layer, nn.BatchNorm2d(outputs, momentum=0.04), nn.ReLU(inplace=True))


def nearby_colour(colours: Tensor, share: Tensor) -> Tensor:
    """The mean colour of the closest patches that `share` nearly fills."""
    weight = share**6 + 1e-6
    sums = torch.cat([colours * weight, weight], 1)
    near, far = functional.avg_pool2d(sums, 3, 1, 1), functional.avg_pool2d(sums, 7, 1, 3)
    sums = near + 0.1 * far + 0.003 * sums.mean((2, 3), keepdim=True)
    return sums[:, :3] / sums[:, 3:]


def typical_colour(colours: Tensor, share: Tensor) -> Tensor:
    """The mean colour of the places that `share` nearly fills, wherever they are."""
    weight = share**6 + 1e-9
    return (colours * weight).sum((2, 3), keepdim=True) / weight.sum((2, 3), keepdim=True)


class CutoutHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.enter = nn.Linear(CHANNELS, WIDTH)
        self.early, self.context, self.late = Block(), Context(), nn.Sequential(Block(), Block(), nn.LayerNorm(WIDTH))
        self.guess = nn.Linear(WIDTH, MASKS * GUESS**2)
        self.worn = nn.Linear(WIDTH, 1)

        self.hint = nn.Sequential(nn.Conv2d(WIDTH, 16 * GUESS**2, 1), nn.PixelShuffle(GUESS))
        self.to_half = convolution(7 + MASKS, 16, 4, 2)
        self.to_quarter = convolution(16, 32, 3, 2)
        self.join = convolution(48, 32)
        # Seeing a long stretch of the edge keeps it from following a rug's pattern.
        self.to_eighth = convolution(32, 48, 3, 2)
        self.wide_hint = nn.Sequential(nn.Conv2d(WIDTH, 48 * 4, 1), nn.PixelShuffle(2))
        self.wide = nn.Sequential(convolution(48, 48), nn.Conv2d(48, 32 * 4, 1), nn.PixelShuffle(2))
        self.middle = nn.Sequential(convolution(32, 32, dilation=2), nn.Conv2d(32, 16 * 4, 1), nn.PixelShuffle(2))
        self.finish = nn.Sequential(convolution(16, 16), nn.Conv2d(16, 4 * MASKS, 3, padding=1), nn.PixelShuffle(2))

    def read(self, features: Tensor, colours: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """From (1, rows, columns, CHANNELS) and colours at the guess's size: notes for `draw`, the guess and `worn`."""
        tokens = self.late(self.context(self.early(self.enter(features)), features[..., :WIDTH]))
        packed = self.guess(tokens).permute(0, 3, 1, 2)
        guess = functional.pixel_shuffle(packed, GUESS)
        garment, cover = guess.detach().sigmoid().split(1, 1)
        patch_colours, share = functional.avg_pool2d(colours, GUESS), functional.avg_pool2d(garment, GUESS)
        front, back = nearby_colour(patch_colours, share), nearby_colour(patch_colours, 1 - share)
        # What shows of a hanger above the collar gives away the rest of it.
        notes = [tokens.permute(0, 3, 1, 2), packed, front, back, typical_colour(colours, cover).expand_as(front)]
        return torch.cat(notes, 1), guess, self.worn(tokens).permute(0, 3, 1, 2)

    def draw(self, notes: Tensor, pixels: Tensor) -> Tensor:
        """The masks' logits for any block of patches; training draws only a few small ones."""
        tokens, guess, colours = notes.split([WIDTH, MASKS * GUESS**2, 9], 1)
        guess = enlarge(functional.pixel_shuffle(guess, GUESS), CELL // GUESS)
        colours = enlarge(colours.detach(), CELL)
        front, back, cover = ((pixels - colour).abs().sum(1, keepdim=True) for colour in colours.split(3, 1))
        # The ratio is as strong for white on white as for red on green.
        ratio = 2 * (back - front) / (back + front + 0.03)
        clues = [4 * pixels - 2, front, back, ratio, (guess.detach() / 3).tanh(), 2 * (-3 * cover).exp()]
        half = self.to_half(torch.cat(clues, 1).contiguous(memory_format=torch.channels_last))
        tokens = tokens.contiguous(memory_format=torch.channels_last)
        quarter = self.join(torch.cat([self.to_quarter(half), self.hint(tokens)], 1))
        quarter = quarter + self.wide(self.to_eighth(quarter) + self.wide_hint(tokens))
        return guess + self.finish(half + self.middle(quarter))

    def forward(self, features: Tensor, detail: Tensor) -> tuple[Tensor, Tensor]:
        """The likelihoods for a whole picture, given as bytes shaped (1, CELL x rows, CELL x columns, 3)."""
        pixels = detail.permute(0, 3, 1, 2).float() / 255
        notes, _, worn = self.read(features, functional.avg_pool2d(pixels, CELL // GUESS))
        return self.draw(notes, pixels).sigmoid(), worn.sigmoid()


def trained_head() -> CutoutHead:
    head = CutoutHead()
    head.load_state_dict(torch.load(CHECKPOINT))
    return head
