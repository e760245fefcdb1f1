"""EfficientNet-B0, rearranged so that a CPU can fine-tune it on frames of mixed sizes."""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from pathlib import Path
from typing import cast

import numpy as np
import timm
import torch
from PIL import Image
from safetensors.torch import load_file
from timm.layers.norm_act import BatchNormAct2d
from timm.models.efficientnet import EfficientNet
from torch import Tensor, nn
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_eval

FEATURES = 1280
FROZEN_STAGES = 2
POOLING_SHARPNESS = 0.2


class CropNet(nn.Module):
    """Takes RGB bytes as (batch, height, width, 3), at any size, and gives class logits."""

    mean: Tensor
    std: Tensor
    feature_mean: Tensor

    def __init__(self, backbone_path: Path, class_count: int) -> None:
        super().__init__()
        base = cast("EfficientNet", timm.create_model("tf_efficientnet_b0", drop_path_rate=0.15))
        base.load_state_dict(load_file(backbone_path))
        _fold_batch_norm(base.eval())
        stages = list(base.blocks)
        self.early = nn.Sequential(base.conv_stem, base.bn1, *stages[:FROZEN_STAGES])
        self.late = nn.Sequential(*stages[FROZEN_STAGES:], base.conv_head, base.bn2)
        self.requires_grad_(False)
        self.dropout = nn.Dropout2d(0.2)
        self.head = nn.Conv2d(FEATURES, class_count, 1)
        self.register_buffer("mean", torch.tensor([0.485, 0.456, 0.406]) * 255)
        self.register_buffer("std", torch.tensor([0.229, 0.224, 0.225]) * 255)
        self.register_buffer("feature_mean", torch.zeros(FEATURES, 1, 1))
        self.eval()

    def features(self, pixels: Tensor) -> Tensor:
        images = ((pixels.float() - self.mean) / self.std).permute(0, 3, 1, 2)
        # The early stages' maps are large: one photo at a time stays in the processor's cache.
        chunks = torch.split(images, 1) if self.training else [images]
        maps: Tensor = self.late(torch.cat([self.early(chunk) for chunk in chunks]))
        return maps - self.feature_mean

    def classify(self, features: Tensor) -> Tensor:
        """Scores each place and pools by log-mean-exp, so a small lesion isn't averaged away."""
        scores: Tensor = self.head(self.dropout(features)).flatten(2) * POOLING_SHARPNESS
        peak = scores.amax(2, keepdim=True).detach()
        return ((scores - peak).exp().mean(2).log() + peak[..., 0]) / POOLING_SHARPNESS

    def forward(self, pixels: Tensor) -> Tensor:
        return self.classify(self.features(pixels))

    def make_tunable(self, sample: Tensor) -> None:
        """Opens the late 1x1 convolutions to training, scaled by what `sample` puts through them.

        Depthwise kernels stay fixed: they hold few weights, and their gradients are slow on a CPU.
        """
        tunable: dict[nn.Module, TunableConv] = {}

        def measure(conv: nn.Conv2d, inputs: tuple[Tensor, ...], output: Tensor) -> None:
            tunable[conv] = TunableConv(conv, inputs[0], output)

        pointwise = [
            (parent, name, child)
            for parent, name, child in _family(self.late)
            if isinstance(child, nn.Conv2d) and child.kernel_size == (1, 1)
        ]
        hooks = [conv.register_forward_hook(measure) for _, _, conv in pointwise]
        with torch.no_grad():
            self.features(sample)
        for hook, (parent, name, conv) in zip(hooks, pointwise, strict=True):
            hook.remove()
            setattr(parent, name, tunable[conv])

    def merge_tuning(self) -> None:
        """Turns the tuned layers back into plain convolutions, for export."""
        for parent, name, child in list(_family(self.late)):
            if isinstance(child, TunableConv):
                setattr(parent, name, child.merged())


class TunableConv(nn.Module):
    """A fixed 1x1 convolution plus a learned change, in units of standardised activations.

    This conditions training as batch norm would, with no batch statistics to compute or to drift.
    """

    input_mean: Tensor
    input_scale: Tensor
    output_scale: Tensor

    def __init__(self, conv: nn.Conv2d, inputs: Tensor, outputs: Tensor) -> None:
        super().__init__()
        self.conv = conv
        self.weight_change = nn.Parameter(torch.zeros(conv.out_channels, conv.in_channels))
        self.bias_change = nn.Parameter(torch.zeros(conv.out_channels))
        variance = inputs.var((0, 2, 3))
        steadied = (variance + variance.mean()) / 2 + 1e-4
        self.register_buffer("input_mean", inputs.mean((0, 2, 3)))
        self.register_buffer("input_scale", (steadied * conv.in_channels).rsqrt())
        self.register_buffer("output_scale", outputs.std((0, 2, 3)))

    def forward(self, inputs: Tensor) -> Tensor:
        return functional.linear(inputs.permute(0, 2, 3, 1), *self._tuned()).permute(0, 3, 1, 2)

    def merged(self) -> nn.Conv2d:
        weight, bias = self._tuned()
        conv = nn.Conv2d(self.conv.in_channels, self.conv.out_channels, 1)
        conv.load_state_dict({"weight": weight[..., None, None], "bias": bias})
        return conv

    def _tuned(self) -> tuple[Tensor, Tensor]:
        change = self.weight_change * torch.outer(self.output_scale, self.input_scale)
        shift = self.bias_change * self.output_scale - change @ self.input_mean
        return self.conv.weight.flatten(1) + change, cast("Tensor", self.conv.bias) + shift


def to_pixels(images: Sequence[Image.Image]) -> Tensor:
    return torch.from_numpy(np.stack([np.asarray(image) for image in images]))


def _family(root: nn.Module) -> Iterator[tuple[nn.Module, str, nn.Module]]:
    for parent in root.modules():
        for name, child in parent.named_children():
            yield parent, name, child


def _fold_batch_norm(root: nn.Module) -> None:
    """Each of timm's norm layers is declared straight after the convolution that it follows."""
    members = list(_family(root))
    for (parent, conv_name, conv), (_, norm_name, norm) in pairwise(members):
        if isinstance(conv, nn.Conv2d) and isinstance(norm, BatchNormAct2d):
            setattr(parent, conv_name, fuse_conv_bn_eval(conv, norm))
            setattr(parent, norm_name, nn.SiLU() if isinstance(norm.act, nn.SiLU) else norm.act)
