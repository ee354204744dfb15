"""Anonymous usage counters and crash reports."""
