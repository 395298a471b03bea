appId: org.farmgarden.app
---
- tapOn: Add plant
# The name has the focus.
- assertVisible: New plant
- inputText: Basil
- scrollUntilVisible:
    element: Planted date
# The label and the field have the same words.
- tapOn:
    text: Watering interval in days
    index: 1
- inputText: '2'
# With the keyboard still open.
- tapOn: Save
- scrollUntilVisible:
    element: Water Basil.*
