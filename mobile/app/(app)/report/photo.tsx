export { AddPhotoScreen as default } from '@/features/photos/add-photo-screen.tsx'
