"""A dressed shop mannequin in a studio. x runs right, y away from the camera and z up from the floor."""
