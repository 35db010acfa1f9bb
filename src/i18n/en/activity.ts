export const activity = {
  activity: {
    title: "Activity",
    off: "Movement detection is off",
    summary: "Steps today: {{steps}}",
    switch: "Movement detection",
    switchHint: "Counts your steps",
    steps: "Steps",
    burned: "Kcal burned",
    addBurned: "Add burned calories",
    addBurnedHint: "They raise your budget",
    noWeight: "The estimate assumes {{weight}} until you add your weight.",
    waterHint: "Long walks raise your water goal too.",
    sources: {
      phone: "Your phone counts all day. Brimful catches up on as much as a week.",
      healthConnect:
        "Steps come from Health Connect. If none show, check that your phone or fitness app shares its steps there.",
      live: "On this phone, steps count only while Brimful is open.",
    },
    denied: {
      title: "No permission to read steps",
      message: "Allow Brimful to read your motion and activity, and counting will start.",
      action: "Open settings",
    },
    noSensor: {
      title: "This phone has no step sensor",
      message: "Your activity level in Profile still shapes your goals.",
    },
    failed: {
      title: "Couldn't update your steps",
      message: "The steps counted so far are saved.",
    },
  },
  waterGoalParts: {
    weightMl: "{{amount}} for your weight",
    activityMl: "{{amount}} for being active",
    stepsMl: "{{amount}} for {{steps}} steps",
    raised: "{{parts}}, raised to the minimum of {{goal}}",
    capped: "{{parts}}, held to the maximum of {{goal}}",
    noWeight: "A standard goal, until you add your weight",
    manual: "A goal that you set yourself",
  },
};
