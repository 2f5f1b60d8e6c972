<resources>
    <!-- Equal to colors.background and colors.accent in src/styles/theme.ts. -->
    <color name="background">#000009</color>
    <color name="accent">#AA4EFF</color>
</resources>
