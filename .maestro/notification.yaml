appId: org.farmgarden.app
name: The system holds a reminder, and shows a notification that opens the app
---
- runFlow: steps/fresh-farm.yaml
- runFlow: steps/add-basil.yaml
- runFlow: steps/open-settings.yaml
- scrollUntilVisible:
    element: Send a test notification
# This list is read back from the system.
- tapOn: Scheduled reminders
- assertVisible: Water Basil.*
- tapOn: Back
- tapOn: Send a test notification
- assertVisible: Sent. If nothing shows, check Do Not Disturb.
# Pulls down the system's list of notifications.
- swipe:
    start: 30%, 0%
    end: 30%, 70%
- tapOn: .*Test notification.*
- assertVisible: This is what will come if nothing is ticked off.
