<resources>
    <!-- The same values as the theme in src/theme. -->
    <color name="background">#111317</color>
    <color name="primary">#74AEFF</color>
</resources>
