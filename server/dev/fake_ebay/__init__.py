"""A stateful, strict imitation of the parts of eBay that Flipstack calls."""

from dev.fake_ebay.checkout import OtherItem
from dev.fake_ebay.control import FakeEbay
from dev.fake_ebay.faults import Fault
from dev.fake_ebay.state import Keyset
from dev.fake_ebay.wire import EbayError

__all__ = ["EbayError", "FakeEbay", "Fault", "Keyset", "OtherItem"]
