<resources>
    <!-- The same values as the theme in src/theme. -->
    <color name="background">#F4F5F7</color>
    <color name="primary">#1565D8</color>
</resources>
