"""Fine-tunes the backbone for a fixed time.

Each worker is a one-thread process that computes a gradient and applies it to shared weights
without waiting for the others, which uses a CPU far better than PyTorch's own threads do.
"""

import argparse
import copy
import math
import multiprocessing
import random
import time
from collections.abc import Iterator, Sequence
from itertools import batched
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from cropmodel.augment import augment, choose_frame
from cropmodel.network import FEATURES, CropNet, to_pixels
from cropmodel.photos import (
    Photo,
    group_by,
    read_train_photos,
    sampling_weights,
    split_for_calibration,
)

BATCH_SIZE = 24
PIXELS_PER_PASS = 420_000
BODY_LEARNING_RATE = 4e-3
HEAD_LEARNING_RATE = 5e-4
WEIGHT_DECAY = 0.03
LABEL_SMOOTHING = 0.08
AVERAGE_OVER_STEPS = 500
WARM_UP_MINUTES = 1.0
LARGE_FRAMES_FROM = 0.7
PROBE_BATCHES = 60
CHECKPOINT_SECONDS = 180

FORK = multiprocessing.get_context("fork")


class Sampler:
    """Draws balanced, augmented batches."""

    def __init__(self, photos: Sequence[Photo]) -> None:
        self.classes = sorted({photo.target for photo in photos})
        self._photos = photos
        self._weights = sampling_weights(photos)
        self._backgrounds = [
            p
            for p in photos
            if (p.source, p.label) == ("rocole", "healthy") or p.source == "deepweeds"
        ]
        # Labels are smoothed within a crop only: which crop a photo shows is never in doubt.
        same_crop = torch.tensor(
            [[float(a == b) for a, _ in self.classes] for b, _ in self.classes]
        )
        self._targets = torch.eye(len(self.classes)).lerp(
            same_crop / same_crop.sum(1, keepdim=True), LABEL_SMOOTHING
        )

    def batch(self, *, large: bool) -> Iterator[tuple[Tensor, Tensor]]:
        """One batch as pixels and soft targets, in small parts of one frame size each."""
        parts = group_by(self._draw(BATCH_SIZE), lambda photo: choose_frame(photo, large=large))
        for frame, members in parts.items():
            for photos in batched(members, PIXELS_PER_PASS // math.prod(frame)):
                pixels = to_pixels([augment(photo, frame, self._backgrounds) for photo in photos])
                yield pixels, self._targets[[self.classes.index(p.target) for p in photos]]

    def survey(self) -> Tensor:
        """A spread of photos at one size, for measuring activations."""
        return to_pixels([augment(p, (224, 224), self._backgrounds) for p in self._draw(48)])

    def _draw(self, count: int) -> list[Photo]:
        return random.choices(self._photos, self._weights, k=count)


def fit_head(net: CropNet, sampler: Sampler) -> None:
    """Starts the head as a linear probe, so that a random one doesn't distort the features."""
    with torch.no_grad():
        parts = [
            (net.features(pixels).mean((2, 3)), targets)
            for _ in range(PROBE_BATCHES)
            for pixels, targets in sampler.batch(large=False)
        ]
    features, targets = (torch.cat(column) for column in zip(*parts, strict=True))
    net.feature_mean.copy_(features.mean(0)[:, None, None])
    features -= features.mean(0)
    probe = nn.Linear(FEATURES, len(sampler.classes))
    optimizer = torch.optim.Adam(probe.parameters(), lr=1e-2, weight_decay=3e-3)
    for _ in range(150):
        optimizer.zero_grad()
        torch.autograd.backward(functional.cross_entropy(probe(features), targets))
        optimizer.step()
    net.head.load_state_dict({"weight": probe.weight[..., None, None], "bias": probe.bias})


class Training:
    """What the workers share: the weights, their running average and the clock."""

    def __init__(self, net: CropNet, sampler: Sampler, minutes: float, skip: float) -> None:
        self._net = net.share_memory()
        self._average = copy.deepcopy(net).share_memory()
        self._sampler = sampler
        self._minutes = minutes
        self._skip = skip
        self._lock = FORK.Lock()
        self._steps = FORK.Value("i", 0)
        self._loss = FORK.Value("d", 0.0)
        self._started = time.monotonic()

    def work(self, minutes: float) -> None:
        # With fixed seeds, a resumed run would replay the samples that it has already seen.
        random.seed()
        torch.seed()
        local = copy.deepcopy(self._net).train()
        own, shared = _trainable(local), _trainable(self._net)
        # Stale gradients act as momentum, so Adam's own is lower than usual.
        optimizer = torch.optim.AdamW(
            [
                {"params": _trainable(self._net.late), "peak_lr": BODY_LEARNING_RATE},
                {"params": _trainable(self._net.head), "peak_lr": HEAD_LEARNING_RATE},
            ],
            betas=(0.6, 0.99),
            weight_decay=WEIGHT_DECAY,
            fused=True,
        )
        while self._elapsed_minutes() < minutes:
            progress = self._skip + (1 - self._skip) * self._elapsed_minutes() / self._minutes
            loss = self._backpropagate(local, large=progress > LARGE_FRAMES_FROM)
            nn.utils.clip_grad_norm_(own, 1.0, error_if_nonfinite=True)
            # A resumed run warms up too, since a checkpoint doesn't keep the optimizer's state.
            warmth = min(1.0, self._elapsed_minutes() / WARM_UP_MINUTES)
            for group in optimizer.param_groups:
                group["lr"] = group["peak_lr"] * warmth * _schedule(progress)
            with self._lock, torch.no_grad():
                for mine, ours in zip(own, shared, strict=True):
                    ours.grad = mine.grad
                optimizer.step()
                for mine, ours in zip(own, shared, strict=True):
                    mine.copy_(ours)
                self._record_step(loss)

    def save(self, path: Path) -> None:
        partial = path.with_suffix(".partial")
        with self._lock:
            weights = self._average.state_dict()
            torch.save({"classes": self._sampler.classes, "weights": weights}, partial)
        partial.replace(path)
        photos, loss = self._steps.value * BATCH_SIZE, self._loss.value
        print(f"{self._elapsed_minutes():5.1f} min  {photos} photos  loss {loss:.3f}", flush=True)

    def _backpropagate(self, net: CropNet, *, large: bool) -> float:
        net.zero_grad()
        total = 0.0
        for pixels, targets in self._sampler.batch(large=large):
            loss = functional.cross_entropy(net(pixels), targets, reduction="sum") / BATCH_SIZE
            torch.autograd.backward(loss)
            total += loss.item()
        return total

    def _record_step(self, loss: float) -> None:
        self._steps.value += 1
        steps = self._steps.value
        self._loss.value += (loss - self._loss.value) / min(steps, 40)
        for mean, now in zip(_trainable(self._average), _trainable(self._net), strict=True):
            mean.lerp_(now, 1 / min(1 + steps / 6, AVERAGE_OVER_STEPS))

    def _elapsed_minutes(self) -> float:
        return (time.monotonic() - self._started) / 60


def _trainable(module: nn.Module) -> list[nn.Parameter]:
    return [parameter for parameter in module.parameters() if parameter.requires_grad]


def _schedule(progress: float) -> float:
    """A cosine that stops short of zero and leaves the rest to weight averaging."""
    return 0.53 + 0.47 * math.cos(math.pi * progress)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True, help="folder with manifest.csv")
    parser.add_argument("--paddy", type=Path, required=True, help="folder with data/train_images")
    parser.add_argument("--backbone", type=Path, required=True, help="ImageNet weights")
    parser.add_argument("--checkpoint", type=Path, required=True, help="file to write")
    parser.add_argument("--resume", type=Path, help="checkpoint to start from")
    parser.add_argument("--skip", type=float, default=0, help="share of the schedule already done")
    parser.add_argument(
        "--worker-minutes",
        type=float,
        nargs="+",
        default=[60.0] * 4,
        help="how long each worker runs; the longest sets the learning-rate schedule",
    )
    args = parser.parse_args()
    args.checkpoint.parent.mkdir(parents=True, exist_ok=True)

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    random.seed(0)
    torch.manual_seed(0)
    fit, _ = split_for_calibration(read_train_photos(args.photos, args.paddy))
    sampler = Sampler(fit)
    net = CropNet(args.backbone, len(sampler.classes))
    net.make_tunable(sampler.survey())
    if args.resume:
        net.load_state_dict(torch.load(args.resume)["weights"])
    else:
        fit_head(net, sampler)

    training = Training(net, sampler, max(args.worker_minutes), args.skip)
    workers = [
        FORK.Process(target=training.work, args=(minutes,), daemon=True)
        for minutes in args.worker_minutes
    ]
    for worker in workers:
        worker.start()
    for worker in workers:
        while worker.is_alive():
            worker.join(CHECKPOINT_SECONDS)
            training.save(args.checkpoint)
    if any(worker.exitcode for worker in workers):
        raise SystemExit("A worker failed, so the checkpoint had less training than was asked for.")


if __name__ == "__main__":
    main()
