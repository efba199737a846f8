import type { Licence } from "@/src/domain/licences";

type Credit = Omit<Licence, "text"> & { copyright: string };

/** Works that the app uses and that are not JavaScript modules. */
export const CREDITS: Credit[] = [
  {
    name: "Britfone",
    category: "phonetics",
    licenceId: "MIT",
    copyright: "Copyright (c) 2017 Jose Llarena",
  },
  {
    name: "CMUdict",
    category: "phonetics",
    licenceId: "BSD-2-Clause",
    copyright: "Copyright (C) 1993-2015 Carnegie Mellon University. All rights reserved.",
  },
  {
    name: "Flite, voice rms",
    category: "voice",
    licenceId: "MIT-Festival",
    copyright:
      "Copyright (c) 1999-2001 Language Technologies Institute, Carnegie Mellon University",
  },
  {
    name: "Festival, voice CMU US SLT Arctic HTS",
    category: "voice",
    licenceId: "MIT-Festival",
    copyright:
      "Copyright (c) 1998-2003 Carnegie Mellon University, Alan W Black, Kevin Lenzo and Nagoya Institute of Technology",
  },
  {
    name: "Nunito",
    category: "font",
    licenceId: "OFL-1.1",
    copyright: "Copyright 2014 The Nunito Project Authors",
  },
  {
    name: "Andika",
    category: "font",
    licenceId: "OFL-1.1",
    copyright:
      'Copyright (c) 2004-2022 SIL International, with Reserved Font Names "Andika" and "SIL"',
  },
];

export const ICON_PACKAGE_NAME = "lucide-react-native";
