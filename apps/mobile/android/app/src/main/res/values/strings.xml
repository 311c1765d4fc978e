<resources>
    <string name="app_name">Pressure Log</string>
    <string name="health_rationale_title">Your health data</string>
    <string name="health_rationale_message">Pressure Log reads your sleep, heart rate variability and resting heart rate to show them in your monthly review. They stay on this phone, and are never saved, sent or shared. You can turn this off at any time in Settings or in Health Connect.</string>
    <string name="widget_description">The pressure now and its trend. Pro adds the next 24 hours.</string>
    <string name="widget_empty">Open Pressure Log to see the pressure.</string>
    <string name="widget_graph_summary">%1$s %2$s at %3$s</string>
</resources>
