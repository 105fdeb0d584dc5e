<!-- The same values as the dark theme in src/styles/. -->
<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#171310</color>
    <color name="primary">#ff6248</color>
</resources>
