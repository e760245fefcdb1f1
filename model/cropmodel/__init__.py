"""Training, export and calibration of the photo-diagnosis model."""
