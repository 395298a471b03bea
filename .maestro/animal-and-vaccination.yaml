appId: org.farmgarden.app
name: A goat's vaccination becomes a task
---
- runFlow: steps/fresh-farm.yaml
- tapOn: Add animal
- assertVisible: New animal
- inputText: Clover
- scrollUntilVisible:
    element: Goat
- tapOn: Goat
- tapOn: Save
- tapOn: Animals
- tapOn: Clover.*
- tapOn: Add health event
- assertVisible: Vaccination
- inputText: CD-T
# Given yesterday and due again today, so that no calendar has to be turned.
- scrollUntilVisible:
    element: Yesterday
- tapOn: Yesterday
- scrollUntilVisible:
    element: Choose
- tapOn: Choose
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn: Done
- tapOn: Save
- assertVisible: Add health event
- tapOn: Back
- tapOn: Today
- scrollUntilVisible:
    element: Vaccinate Clover.*
