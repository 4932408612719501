"""The cutout head: a trunk that reads the backbone's patches, and a decoder that sharpens its guess with the pixels."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common.backbone import CELL, FEATURES
from common.layers import LocalBlock, enlarge
from cutout.photos import FOLDER

CHECKPOINT = FOLDER / "head.pt"
WIDTH = 192
HEADS, HEAD_WIDTH = 3, 32
# The garment's outline, as if nothing lay on it, and whatever does: a hanger, clips, a hand or a shop's badge.
MASKS = 2
# The trunk's guess has this many values along a patch's side.
GUESS = 4


class Context(nn.Module):
    """Compares each patch with the whole picture: a shirt with the bedspread, a bar in a neckline with the hook."""

    def __init__(self) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(WIDTH)
        self.query, self.key, self.value = (nn.Linear(WIDTH, HEADS * HEAD_WIDTH) for _ in range(3))
        self.mix = nn.Linear(HEADS * HEAD_WIDTH, WIDTH)

    def forward(self, tokens: Tensor) -> Tensor:
        fine = self.norm(tokens)
        coarse = functional.avg_pool2d(fine.permute(0, 3, 1, 2), 2, ceil_mode=True).permute(0, 2, 3, 1)
        query, key, value = (
            part.reshape(tokens.shape[0], -1, HEADS, HEAD_WIDTH).transpose(1, 2)
            for part in (self.query(fine), self.key(coarse), self.value(coarse))
        )
        attended = functional.scaled_dot_product_attention(query, key, value).transpose(1, 2).flatten(2)
        return tokens + self.mix(attended).view_as(tokens)


def convolution(inputs: int, outputs: int, size: int = 3, stride: int = 1, dilation: int = 1) -> nn.Sequential:
    """Not normalised by batch, since a batch of close-ups is nothing like one of shop pages."""
    return nn.Sequential(nn.Conv2d(inputs, outputs, size, stride, dilation, dilation), nn.ReLU(inplace=True))


class Residual(nn.Module):
    def __init__(self, width: int, dilation: int) -> None:
        super().__init__()
        self.change = nn.Sequential(convolution(width, width, dilation=dilation), nn.Conv2d(width, width, 3, padding=1))

    def forward(self, image: Tensor) -> Tensor:
        return image + self.change(image)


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


def colour_clues(pixels: Tensor, guess: Tensor) -> list[Tensor]:
    """How far each pixel's colour is from that of the garment, the room and the cover, as the trunk places them."""
    garment, cover = guess.sigmoid().split(1, 1)
    colours = functional.avg_pool2d(pixels, CELL // GUESS)
    patch_colours, share = functional.avg_pool2d(colours, GUESS), functional.avg_pool2d(garment, GUESS)
    sides = [enlarge(nearby_colour(patch_colours, side), CELL) for side in (share, 1 - share)]
    # What shows of a hanger above the collar gives away the rest of it.
    front, back, hanger = ((pixels - each).abs().sum(1, True) for each in (*sides, typical_colour(colours, cover)))
    # The ratio is as strong for white on white as for red on green.
    return [front, back, 2 * (back - front) / (back + front + 0.03), 2 * (-3 * hanger).exp()]


class CutoutHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        # A few of the backbone's features are far larger than the rest, so training evens them out first.
        self.mean, self.scale = nn.Buffer(torch.zeros(FEATURES)), nn.Buffer(torch.ones(FEATURES))
        self.enter = nn.Linear(FEATURES, WIDTH)
        self.trunk = nn.Sequential(
            LocalBlock(WIDTH), Context(), LocalBlock(WIDTH), Context(), LocalBlock(WIDTH), nn.LayerNorm(WIDTH)
        )
        self.guess = nn.Sequential(nn.Conv2d(WIDTH, MASKS * GUESS**2, 1), nn.PixelShuffle(GUESS))
        self.worn = nn.Conv2d(WIDTH, 1, 1)

        self.hint = nn.Sequential(nn.Conv2d(WIDTH, 16 * GUESS**2, 1), nn.PixelShuffle(GUESS))
        self.to_half = convolution(7 + MASKS, 16, 4, 2)
        self.to_quarter = convolution(16, 32, 3, 2)
        self.join = convolution(48, 32)
        # Seeing a long stretch keeps an edge from following a rug's pattern, and follows a bar across a neckline.
        self.to_eighth = convolution(32, 48, 3, 2)
        self.wide_hint = nn.Sequential(nn.Conv2d(WIDTH, 48 * 4, 1), nn.PixelShuffle(2))
        self.along = nn.Sequential(Residual(48, 2), Residual(48, 4))
        self.wide = nn.Sequential(convolution(48, 48), nn.Conv2d(48, 32 * 4, 1), nn.PixelShuffle(2))
        self.middle = nn.Sequential(convolution(32, 32, dilation=2), nn.Conv2d(32, 16 * 4, 1), nn.PixelShuffle(2))
        self.finish = nn.Sequential(convolution(16, 16), nn.Conv2d(16, 4 * MASKS, 3, padding=1), nn.PixelShuffle(2))

    def forward(self, patches: Tensor, detail: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Logits of the masks, of the trunk's guess at them and of `worn`. `detail` has CELL x CELL bytes a patch."""
        features = functional.dropout((patches.permute(0, 2, 3, 1) - self.mean) * self.scale, 0.05, self.training)
        return self.answer(self.enter(features).float(), detail)

    def answer(self, entered: Tensor, detail: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        tokens = self.trunk(entered).permute(0, 3, 1, 2)
        guess = self.guess(tokens).float()
        enlarged, pixels = enlarge(guess.contiguous(), CELL // GUESS), detail.permute(0, 3, 1, 2).contiguous() / 255
        clues = [4 * pixels - 2, *colour_clues(pixels, guess.detach()), (enlarged.detach() / 3).tanh()]
        half = self.to_half(torch.cat(clues, 1).contiguous(memory_format=torch.channels_last))
        quarter = self.join(torch.cat([self.to_quarter(half), self.hint(tokens)], 1))
        quarter = quarter + self.wide(self.along(self.to_eighth(quarter) + self.wide_hint(tokens)))
        return enlarged + self.finish(half + self.middle(quarter)), guess, self.worn(tokens)


def trained_head() -> CutoutHead:
    head = CutoutHead()
    head.load_state_dict(torch.load(CHECKPOINT))
    return head
