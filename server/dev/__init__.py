"""Development entry points, fakes and tools. Production imports none of them."""
