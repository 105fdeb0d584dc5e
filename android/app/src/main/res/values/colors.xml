<!-- The same values as the light theme in src/styles/. -->
<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#f7f7f4</color>
    <color name="primary">#cf2f17</color>
</resources>
