<!-- These values match src/theme/colors.js. -->
<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#00706A</color>
    <color name="primary_surface">#E5F4F2</color>
</resources>
