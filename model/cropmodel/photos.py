"""The labelled photos: reading the lists, setting a calibration slice apart, and sampling."""

import csv
import re
import zlib
from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

OTHER = "other"
CALIBRATION_SHARE = 0.12
RUNS_PER_CLASS = 16
RICE_SHARE = 0.25


@dataclass(frozen=True)
class Photo:
    path: Path
    crop: str
    label: str
    source: str
    group: str
    """Shots that may show the same plant or planting share a group."""

    @property
    def target(self) -> tuple[str, str]:
        """The model's class. Things that aren't a crop are either a wild plant or not a plant."""
        if self.crop == OTHER and self.label != "wild-plant":
            return OTHER, "not-a-plant"
        return self.crop, self.label


def group_by[T, K: Hashable](items: Iterable[T], key: Callable[[T], K]) -> dict[K, list[T]]:
    groups: dict[K, list[T]] = defaultdict(list)
    for item in items:
        groups[key(item)].append(item)
    return dict(groups)


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(newline="", encoding="utf-8") as file:
        return list(csv.DictReader(file))


def read_train_photos(photos_dir: Path, paddy_dir: Path) -> list[Photo]:
    """The `train` rows of both lists. Nothing in this package reads a `dev` photo."""
    photos = [
        Photo(paddy_dir / row["path"], row["crop"], row["label"], row["source"], row["group"])
        for row in read_rows(photos_dir / "paddy-doctor-train.csv")
        if row["split"] == "train"
    ]
    names = {
        row["path"]: Path(row["original_path"]).name
        for row in read_rows(photos_dir / "provenance.csv")
    }
    rows = [row for row in read_rows(photos_dir / "manifest.csv") if row["split"] == "train"]
    classes = group_by(rows, lambda row: (row["crop"], row["label"], row["source"]))
    for (crop, label, source), members in classes.items():
        # Only RoCoLe names its plants. Elsewhere, neighbouring file names are neighbouring shots.
        members.sort(key=lambda row: _natural_order(names[row["path"]]))
        for index, row in enumerate(members):
            plant = re.match(r"C\d+P\d+", names[row["path"]]) if source == "rocole" else None
            group = plant[0] if plant else f"run-{index * RUNS_PER_CLASS // len(members)}"
            photos.append(Photo(photos_dir / row["path"], crop, label, source, group))
    return photos


def split_for_calibration(photos: Sequence[Photo]) -> tuple[list[Photo], list[Photo]]:
    """Returns the photos to fit on and those to calibrate on, with each group on one side."""
    fit: list[Photo] = []
    calibration: list[Photo] = []
    for members in group_by(photos, lambda p: (p.crop, p.label, p.source)).values():
        held_out = _held_out_groups(members)
        for photo in members:
            (calibration if photo.group in held_out else fit).append(photo)
    return fit, calibration


def sampling_weights(photos: Sequence[Photo]) -> list[float]:
    """Evens out classes, and plantings within a class, so that no one field's look dominates."""
    class_sizes = Counter(p.target for p in photos)
    planting_sizes = Counter(_planting(p) for p in photos)
    in_class = [planting_sizes[_planting(p)] ** -0.55 for p in photos]
    class_totals: dict[tuple[str, str], float] = defaultdict(float)
    for photo, weight in zip(photos, in_class, strict=True):
        class_totals[photo.target] += weight
    weights = [
        weight / class_totals[p.target] * class_sizes[p.target] ** 0.5
        for p, weight in zip(photos, in_class, strict=True)
    ]
    rice = sum(w for p, w in zip(photos, weights, strict=True) if p.crop == "rice")
    rest = sum(weights) - rice
    return [
        w * (RICE_SHARE / rice if p.crop == "rice" else (1 - RICE_SHARE) / rest)
        for p, w in zip(photos, weights, strict=True)
    ]


def _planting(photo: Photo) -> tuple[str, ...]:
    return (*photo.target, photo.source, photo.group if photo.source == "paddydoctor" else "")


def _held_out_groups(members: Sequence[Photo]) -> set[str]:
    """Chooses among the groups of one class from one source."""
    first = members[0]
    sizes = Counter(photo.group for photo in members)
    shuffled = sorted(sizes, key=lambda group: _stable_random(f"{first.label}/{group}"))
    match first.source:
        case "sethy":  # Pre-augmented: copies of one photo can't be kept on one side.
            return set()
        case "rocole":  # One plant gives leaves to several classes.
            return {group for group in sizes if _stable_random(group) < CALIBRATION_SHARE}
        case "paddydoctor":  # The large plantings are most of a class, and can't be spared.
            small = [group for group in shuffled if 10 <= sizes[group] <= 55]
            return set(small[: 2 if len(sizes) > 5 else 1])
        case _:
            return set(shuffled[: round(len(sizes) * CALIBRATION_SHARE)])


def _stable_random(text: str) -> float:
    return zlib.crc32(text.encode()) / 2**32


def _natural_order(name: str) -> str:
    return re.sub(r"\d+", lambda digits: digits[0].zfill(12), name)
