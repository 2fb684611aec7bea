/** Why items can be neither added nor opened here. Only a browser can have such a reason. */
export const pageProblem: string | undefined = undefined;
