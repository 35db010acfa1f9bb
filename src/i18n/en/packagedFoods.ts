export const packagedFoods = {
  packagedFoods: {
    caption: "Packaged foods",
    searching: "Searching online…",
    searchOnline: "Search online",
    nothingFound: "Nothing found online. Try other words, scan the barcode or create the food.",
    needsCheck: "Check against the label",
    unread: "Tap for its nutrients",
    credit: "Data from Open Food Facts (ODbL)",
  },
  lookup: {
    busy: "Looking it up…",
    unknown: {
      title: "Product not found",
      message: "The food database doesn't have it yet. Copy its label once and it stays yours.",
    },
    offline: {
      title: "Online search unavailable",
      message: "You're offline, and this barcode isn't saved on your phone yet.",
    },
    unreachable: {
      title: "Couldn't reach food database",
      message: "Try again, or create the food from its label.",
    },
    overBudget: {
      title: "The food database needs a moment",
      message: "It takes only a few requests a minute. Try again shortly.",
    },
  },
  barcode: {
    label: "Barcode",
    hint: "Type all the digits under the bars, with any small ones at either end.",
    wrongLength: "A barcode has 8, 12, 13 or 14 digits.",
    wrongCheckDigit: "The check digit at the end doesn't match. Look for a mistyped digit.",
  },
  scanner: {
    title: "Scan barcode",
    aim: "Hold the barcode inside the frame",
    torchOn: "Turn torch on",
    torchOff: "Turn torch off",
    enterBarcode: "Enter barcode",
    useCamera: "Use the camera",
    lookUp: "Look up",
    create: "Create food with this barcode",
    another: "Try another barcode",
    openSettings: "Open settings",
    denied: {
      title: "Camera access is off",
      message: "Brimful uses the camera only to read barcodes. Allow it, or type the digits.",
    },
    broken: {
      title: "The camera won't start",
      message: "Another app may be using it. You can type the digits instead.",
    },
  },
};
