"""Converts pixels to positioned lines of text."""

import os

# ONNX Runtime sends usage events to Microsoft unless this is set before it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
